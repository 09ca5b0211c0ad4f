export {createStaffActivity} from './createStaffActivity';
export {getMutationActivities} from './getMutationActivities';
export {
  ACTIVITY_KINDS,
  type Activity,
  type ActivityEntry,
  type ActivityKind,
  type StaffActivityKind,
} from './types';
