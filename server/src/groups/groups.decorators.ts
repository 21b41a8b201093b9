import { Param } from '@nestjs/common';
import { z } from 'zod';

export function UuidParam(name: string): ParameterDecorator {
  return Param(name, {
    schema: z.uuid(`${name} must be a UUID`).toLowerCase(),
  });
}
