import {
  createContext,
  memo,
  useCallback,
  useContext,
  useMemo,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from 'react';
import {FlatList, View} from 'react-native';
import {useIsLater} from '../../components/Later';
import {Caption, Heading} from '../../components/Text';
import {HealthNotices, StorageNotices} from './Notices';
import {useScrolling} from './useScrolling';

export interface Section<T> {
  /** Called only once the section is in view. */
  heading?: () => {title: string; caption: string};
  /** Oldest first, as the figures hold them. The list shows the newest first. */
  items: readonly T[];
}

interface Props<T> {
  /** Oldest first too. */
  sections: readonly Section<T>[];
  /** Keep it stable, or every row renders again. */
  renderRow: (item: T) => ReactElement;
  /** How many rows are in view at first. */
  firstRows?: number;
}

interface Line<T> {
  section: Section<T>;
  index: number;
}

function LineView<T>({
  section,
  index,
  renderRow,
}: Line<T> & Pick<Props<T>, 'renderRow'>) {
  const isTop = index === section.items.length - 1;
  const heading = isTop ? section.heading?.() : undefined;
  const top = isTop ? 'rounded-t-card pt-4' : '';
  const bottom = index === 0 ? 'mb-3 rounded-b-card pb-4' : 'pb-2';
  return (
    <View className={`gap-2 bg-card px-4 ${top} ${bottom}`}>
      {heading ? (
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <Heading>{heading.title}</Heading>
          <Caption>{heading.caption}</Caption>
        </View>
      ) : null}
      {isTop ? null : <View className="h-px bg-page" />}
      {renderRow(section.items[index]!)}
    </View>
  );
}
const StableLine = memo(LineView) as typeof LineView;

function linesOf<T>(sections: readonly Section<T>[]): Line<T>[] {
  return sections
    .flatMap(section => section.items.map((_, index) => ({section, index})))
    .reverse();
}

// The cards reach the header through this, so that the list need not render again with them.
const CardsContext = createContext<ReactNode>(null);

// The empty last child makes a gap below the cards only when there is a card.
const Header = () => (
  <View className="gap-3">
    <StorageNotices />
    <HealthNotices />
    {useContext(CardsContext)}
    <View />
  </View>
);

function ListView<T>({sections, renderRow, firstRows = 7}: Props<T>) {
  const isLater = useIsLater();
  const lines = useMemo(
    () => (isLater ? linesOf(sections) : []),
    [sections, isLater],
  );
  const renderItem = useCallback(
    ({item}: {item: Line<T>}) => <StableLine {...item} renderRow={renderRow} />,
    [renderRow],
  );
  return (
    <FlatList
      {...useScrolling<FlatList>()}
      data={lines}
      renderItem={renderItem}
      initialNumToRender={firstRows}
      maxToRenderPerBatch={5}
      windowSize={5}
      ListHeaderComponent={Header}
    />
  );
}
const StableList = memo(ListView) as typeof ListView;

/** A virtualised list with one card per section, below the cards given as children, which paint first. */
export function CardList<T>({children, ...list}: PropsWithChildren<Props<T>>) {
  return (
    <CardsContext value={children}>
      <StableList {...list} />
    </CardsContext>
  );
}
