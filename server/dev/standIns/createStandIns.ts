import { FakeCoachModel } from './FakeCoachModel.ts';
import { FakeMealRecognizer } from './FakeMealRecognizer.ts';
import { FakePlayClient } from './FakePlayClient.ts';

export type StandIns = {
  coachModel: FakeCoachModel;
  mealRecognizer: FakeMealRecognizer;
  playClient: FakePlayClient;
};

export function createStandIns(): StandIns {
  return {
    coachModel: new FakeCoachModel(),
    mealRecognizer: new FakeMealRecognizer(),
    playClient: new FakePlayClient(),
  };
}
