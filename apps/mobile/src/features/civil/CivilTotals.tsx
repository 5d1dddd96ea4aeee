import {
  aircraftQuestions,
  classTotals,
  headlineTimes,
  formatCivil,
  INCOMPLETE_MARK,
  modelTable,
  overallTimes,
  pilotTimeGrid,
  summarizeCivil,
  type CivilSummary,
  type Logbook,
} from '@rotorbook/domain';
import { router, useLocalSearchParams, useNavigation } from 'expo-router';
import { StyleSheet } from 'react-native';

import { BroughtForwardGroup } from '@/features/broughtForward';
import { UnknownAircraftCard } from '@/features/catalog';
import { useToday } from '@/store/useToday';
import { AfterFirstPaint } from '@/ui/AfterFirstPaint';
import { Caption } from '@/ui/Caption';
import { Card } from '@/ui/Card';
import { EmptyView } from '@/ui/EmptyView';
import { Grid } from '@/ui/Grid';
import { Hero } from '@/ui/Hero';
import { HeroFigures } from '@/ui/HeroFigures';
import { Segments } from '@/ui/Segments';

import { AircraftQuestionCard } from './AircraftQuestionCard';
import { AtpCards } from './AtpCards';
import { CivilSettings } from './CivilSettings';
import { CivilTableView } from './CivilTableView';
import { FigureLines } from './FigureButton';
import { FigureSheet, openFigure } from './FigureSheet';

const PARTS = [
  { value: 'employers', label: 'Employers' },
  { value: '8710', label: 'Form 8710' },
  { value: 'atp', label: 'ATP' },
] as const;

type Params = { part?: string };
type CivilTotalsProps = { logbook: Logbook; onGenerate: () => void };

/** The career as the FAA and employers ask for it. */
export function CivilTotals({ logbook, onGenerate }: CivilTotalsProps) {
  const navigation = useNavigation<{ setParams: (params: Params) => void }>();
  const params = useLocalSearchParams<Params>();
  const part = PARTS.find(({ value }) => value === params.part)?.value ?? 'employers';
  const civil = summarizeCivil(logbook, useToday());
  const { total, ...leading } = headlineTimes(civil);
  const [question] = aircraftQuestions(civil);
  const hasGaps = civil.models.some(({ unstated }) => unstated.size > 0);

  return (
    <>
      <Hero
        role="group"
        aria-label="Civil flight time"
        eyebrow="Flight time"
        corner={<Caption>Without simulator</Caption>}
        figure={formatCivil(total)}
        unit="hours"
        actions={[{ label: 'Generate report', icon: 'document-text-outline', onPress: onGenerate }]}
      >
        <HeroFigures
          figures={Object.values(leading).map((cell) => ({
            label: cell.label,
            value: formatCivil(cell),
            onPress: () => openFigure({ cell }),
          }))}
        />
      </Hero>
      {question ? <AircraftQuestionCard {...question} /> : <UnknownAircraftCard />}
      {civil.models.length === 0 ? (
        <EmptyView
          icon="briefcase-outline"
          title="No hours to convert yet"
          message="Your flights and DA 759 totals become the figures that the FAA and employers ask for."
          actions={[
            { label: 'Enter totals', onPress: () => router.push('/brought-forward/new') },
            { label: 'Import flights', onPress: () => router.push('/import') },
          ]}
        />
      ) : (
        <>
          <Segments
            label="Civil figures for"
            options={PARTS}
            value={part}
            onChange={(chosen) => navigation.setParams({ part: chosen })}
          />
          <Caption>
            Tap a figure to copy it or see its flights.
            {hasGaps &&
              ` A ${INCOMPLETE_MARK} marks one that hours brought forward leave incomplete.`}
          </Caption>
          {part === 'employers' && <EmployerTables civil={civil} />}
          {part === '8710' && <CivilTableView table={pilotTimeGrid(civil)} />}
          {part === '8710' && <CivilTableView table={classTotals(civil)} />}
          {part === 'atp' && <AtpCards civil={civil} />}
          <AfterFirstPaint>
            <CivilSettings />
            <BroughtForwardGroup title="Hours brought forward" carried={civil.carried} />
          </AfterFirstPaint>
        </>
      )}
      <FigureSheet />
    </>
  );
}

function EmployerTables({ civil }: { civil: CivilSummary }) {
  return (
    <>
      <Grid columns={3} minCellWidth={280}>
        {overallTimes(civil).map(({ title, cells }) => (
          <Card key={title} role="group" aria-label={title} title={title} style={styles.list}>
            <FigureLines cells={cells} />
          </Card>
        ))}
      </Grid>
      <AfterFirstPaint>
        <CivilTableView table={modelTable(civil)} noteLabel="Last flown" />
      </AfterFirstPaint>
    </>
  );
}

const styles = StyleSheet.create({ list: { flexGrow: 1 } });
