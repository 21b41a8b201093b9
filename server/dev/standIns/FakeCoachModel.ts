import { Router } from 'express';

export class FakeCoachModel {}

export function createCoachModelRouter(_coachModel: FakeCoachModel): Router {
  return Router();
}
