export * from './planReminders.ts';
export * from './reminderSettings.ts';
