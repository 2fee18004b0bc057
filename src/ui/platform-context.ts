import type { PlatformServices } from '../platform/platform-services';
import { createRequiredContext } from './create-required-context';

export const [PlatformContext, usePlatform] =
  createRequiredContext<PlatformServices>('PlatformContext');
