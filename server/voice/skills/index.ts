import type { Skill } from '../skill';
import { controlDevice } from './control-device';
import { createTodo } from './create-todo';
import { other } from './other';

/** In the order in which their grammars are tried. */
export const SKILLS: Skill[] = [createTodo, controlDevice, other];
