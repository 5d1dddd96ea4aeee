import type { Logbook } from '../record/record.types';

type FirstRunSteps = { profile: boolean; aircraft: boolean; requirements: boolean };

/** Which steps toward a working dashboard are done. Currency alone comes with an aircraft. */
export function firstRunSteps({
  profile,
  aircraft,
  requirements,
}: Pick<Logbook, 'profile' | 'aircraft' | 'requirements'>): FirstRunSteps {
  return {
    profile: profile.birthMonth !== null,
    aircraft: aircraft.length > 0,
    requirements: requirements.some((requirement) => requirement.kind !== 'currency'),
  };
}
