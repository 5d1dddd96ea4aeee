import { boardAsCsv, countOf, formatCount, layOutBoard, rosterStatus } from '@rotorbook/domain';
import { useMutation } from '@tanstack/react-query';
import { documentTextOutline, listOutline } from 'ionicons/icons';
import { useNavigate } from 'react-router';

import { NoAviators, NoMatches, RemindButton } from '@/features/members';
import { CsvButton } from '@/features/roster';
import { api } from '@/services/api';
import { download } from '@/services/download';
import { JudgedPage } from '@/shell/JudgedPage';
import { useJudgedDay } from '@/store/useJudgedDay';
import { useRosterFilters } from '@/store/useRosterFilters';
import { useBoard, useScope } from '@/store/useUnits';
import { Button } from '@/ui/Button';
import { EmptyView } from '@/ui/EmptyView';
import { Loaded } from '@/ui/Loaded';
import { Notice } from '@/ui/Notice';

import { BoardControls } from './BoardControls';
import { BoardGrid } from './BoardGrid';
import { useBoardChoices } from './useBoardChoices';

export function BoardView() {
  const { unitId, unitName } = useScope();
  const { on, day } = useJudgedDay();
  const { columns, group, sort } = useBoardChoices();
  const { find, status, labels } = useRosterFilters();
  const navigate = useNavigate();
  const query = useBoard(columns);
  const brief = useMutation({
    mutationFn: () => api.units.brief(unitId, { on, columns, group, labels }),
    onSuccess: (pdf) => download(`${unitName} brief ${day}.pdf`, pdf, 'application/pdf'),
  });

  const board = query.data ?? { columns: [], aviators: [] };
  const shown = find(board.aviators).filter((each) => !status || rosterStatus(each) === status);
  const layout = layOutBoard({ ...board, aviators: shown }, { group, sort });
  const some = shown.length < board.aviators.length ? `${formatCount(shown.length)} of ` : '';

  const tools = shown.length > 0 && (
    <>
      {unitId && (
        <RemindButton
          aviators={shown}
          suggested={shown.filter((each) => rosterStatus(each) !== 'green')}
        />
      )}
      <CsvButton name="board" csv={() => boardAsCsv(layout)} />
    </>
  );
  const grid =
    layout.columns.length > 0 ? (
      <BoardGrid layout={layout} />
    ) : (
      <EmptyView
        icon={listOutline}
        title={columns === 'tasks' ? 'No tasks yet' : 'No requirements yet'}
        line="Build a set under Requirements and assign it to these aviators."
        action={
          unitId && (
            <Button
              variant="primary"
              onClick={() => void navigate(`/units/${unitId}/requirements`)}
            >
              Go to Requirements
            </Button>
          )
        }
      />
    );

  return (
    <JudgedPage
      title="Board"
      subject={
        query.data ? `${unitName} · ${some}${countOf(board.aviators.length, 'aviator')}` : unitName
      }
      fillsWindow
      tools={tools}
      actions={
        board.aviators.length > 0 && (
          <Button
            variant="primary"
            icon={documentTextOutline}
            busy={brief.isPending}
            onClick={() => brief.mutate()}
          >
            Commander’s brief
          </Button>
        )
      }
    >
      {brief.error && (
        <Notice variant="failure">The brief could not be made. {brief.error.message}</Notice>
      )}
      <Loaded query={query}>
        {({ aviators }) =>
          aviators.length === 0 ? (
            <NoAviators />
          ) : (
            <>
              <BoardControls aviators={aviators} />
              {shown.length > 0 ? grid : <NoMatches />}
            </>
          )
        }
      </Loaded>
    </JudgedPage>
  );
}
