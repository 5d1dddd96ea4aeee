import type { Logbook } from '../record/record.types';
import type { RequirementKind } from '../requirement/requirement.choices';
import { isCivilRequirement, isTask } from '../requirement/requirement.service';
import type { TrainingStage } from './profile.validation';

/** Semiannual minimums begin once a pilot is fully trained. One who has not said is offered them. */
export function hasMinimums(stage: TrainingStage | null): boolean {
  return stage === null || stage === 'trained';
}

type FirstRunSteps = { profile: boolean; aircraft: boolean; minimums: boolean; items: boolean };

/** Which steps toward a working dashboard are done. */
export function firstRunSteps({
  profile,
  aircraft,
  requirements,
}: Pick<Logbook, 'profile' | 'aircraft' | 'requirements'>): FirstRunSteps {
  const has = (kind: RequirementKind) =>
    requirements.some(
      (each) => each.kind === kind && !isTask(each) && !isCivilRequirement(each, aircraft),
    );
  return {
    profile: profile.birthMonth !== null,
    aircraft: aircraft.some(({ simulator, civil }) => !simulator && !civil),
    minimums: has('semiannual_min') || !hasMinimums(profile.trainingStage),
    items: has('readiness_item'),
  };
}
