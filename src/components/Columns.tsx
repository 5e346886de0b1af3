import {Children, type PropsWithChildren} from 'react';
import {View} from 'react-native';
import {useStacked} from '../themes/layout';

/** Equal columns, which become a stack under large text. Each child should `grow`. */
export function Columns({
  children,
  perRow,
}: PropsWithChildren<{perRow?: number}>) {
  const cells = Children.toArray(children);
  const count = perRow ?? cells.length;
  if (useStacked()) {
    return <View className="gap-2">{cells}</View>;
  }
  return (
    <View className="gap-2">
      {Array.from({length: Math.ceil(cells.length / count)}, (_row, row) => (
        <View key={row} className="flex-row gap-2">
          {Array.from({length: count}, (_column, column) => (
            <View key={column} className="flex-1">
              {cells[row * count + column]}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}
