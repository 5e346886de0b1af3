import type {ReactNode} from 'react';
import {useFigures, useReadStatus, type Figures} from '../../hooks/reading';
import {Cards} from './Cards';
import {NoRuns, Unread} from './ReadStates';

interface Props {
  children: (figures: Figures) => ReactNode;
  /** For screens that have something to show when no run counts. */
  evenWithoutRuns?: boolean;
  /** Cards to show below the loading, failed and empty states. */
  besides?: ReactNode;
}

function Waiting() {
  return <Unread failed={useReadStatus().failed} />;
}

/** Shows its screen once there are figures, and otherwise why there are none. */
export function WithFigures({
  children,
  evenWithoutRuns = false,
  besides,
}: Props) {
  const figures = useFigures();
  if (figures && (evenWithoutRuns || figures.history.runs.length > 0)) {
    return children(figures);
  }
  return (
    <Cards>
      {figures ? (
        <NoRuns allLeftOut={figures.history.leftOut.length > 0} />
      ) : (
        <Waiting />
      )}
      {besides}
    </Cards>
  );
}
