export type GroupsStackParams = { Groups: undefined };
