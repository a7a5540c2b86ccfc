import type { Simulator } from '../../simulator/server';
import type { User } from '../user';

export type Shoot = (name: string) => Promise<void>;

/** One job, from an empty install, with a picture at each step. */
export type Tour = (user: User, simulator: Simulator, shoot: Shoot) => Promise<void>;
