import type { FastifyInstance } from 'fastify';
import type { Gate } from '../auth/gate';
import type { Context } from '../context';
import type { Mailer } from '../mail/mailer';
import type { Hub } from '../socket/hub';
import type { Background } from './background';
import type { AddRoute } from './router';

export interface FeatureKit extends Pick<Background, 'inBackground' | 'every'> {
  context: Context;
  /** Serves one route of the contract, with its access check and validation. */
  route: AddRoute;
  gate: Gate;
  hub: Hub;
  mailer: Mailer | null;
  fastify: FastifyInstance;
}

export type Feature = (kit: FeatureKit) => void;
