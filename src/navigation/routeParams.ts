import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { GuideTopic } from '../constants/guideNotes';
import type { LocalDate } from '../domain/dates';
import type {
  CareEntry,
  CareType,
  ChoreKind,
  CoopLog,
  EggRecord,
  HealthEntry,
  Hen,
  HenProfile,
  ObservationDetail,
} from '../domain/records';

/** A form receives the record that it edits, or none for a new one. */
export type RootStackParams = {
  Tabs: undefined;
  HenDetail: { henId: string };
  HenForm: { hen?: HenProfile };
  EggForm: { hen: Hen; record?: EggRecord; date?: LocalDate };
  ObservationForm: { hen: Hen; record?: ObservationDetail };
  HealthForm: {
    hen: Hen;
    record?: HealthEntry;
    symptomCode?: string;
    date?: LocalDate;
  };
  CareForm: { hen: Hen; record?: CareEntry; type?: CareType };
  Lookback: { henId: string };
  CoopLogForm: { kind: ChoreKind; record?: CoopLog };
  GuideNotes: { topic?: GuideTopic } | undefined;
  Settings: undefined;
  PrivacyPolicy: undefined;
  SignIn: { purpose: 'backup' | 'restore' };
  Restore: undefined;
};

export type ScreenProps<Name extends keyof RootStackParams> =
  NativeStackScreenProps<RootStackParams, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParams {}
  }
}
