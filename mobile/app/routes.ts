import type { ShotLabel } from '@field-notices/domain';
import type { NavigatorScreenParams } from '@react-navigation/native';
import type { StackScreenProps } from '@react-navigation/stack';
import type { ComponentType } from 'react';
import type { NoticeFilter } from '@/services/notices/noticeList';

export type TabRoutes = {
  Home: undefined;
  Notices: NoticeFilter | undefined;
  Settings: undefined;
};

/** Parameters are saved with the navigation state, so they hold ids and never records. */
export type Routes = {
  SignIn: undefined;
  ReferenceSync: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  NoticeDetail: { noticeId: string };
  Category: undefined;
  /** `focus` is the path of a form field. */
  Details: { draftId: string; focus?: string };
  Review: { draftId: string };
  /** A draft's id is also its notice's id. */
  Evidence: { noticeId: string };
  Camera: { noticeId: string; label?: ShotLabel };
  Print: { noticeId: string };
};

export type ScreenProps<Name extends keyof Routes> = StackScreenProps<Routes, Name>;

/** The screens that one feature adds to the stack. */
export type FeatureScreens = { [Name in keyof Routes]?: ComponentType<ScreenProps<Name>> };

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends Routes {}
  }
}
