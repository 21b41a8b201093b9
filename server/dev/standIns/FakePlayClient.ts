import { Router } from 'express';

export class FakePlayClient {}

export function createPlayClientRouter(_playClient: FakePlayClient): Router {
  return Router();
}
