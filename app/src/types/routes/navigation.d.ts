import type { MainStackParams } from './main.type';

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- merging needs an interface
    interface RootParamList extends MainStackParams {}
  }
}
