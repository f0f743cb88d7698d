import { messageModel } from '@/core/messages/models';
import { onChange } from '../changes';
import type { Service } from '../service';
import { useDrafts } from './drafts';
import { forgetArrived } from './unsent';

export const startMessages: Service = () => {
  // The account may close meanwhile, and the next change tidies again.
  const stop = onChange([messageModel], () => void forgetArrived().catch(() => undefined));
  return () => {
    stop();
    useDrafts.setState({}, true);
  };
};
