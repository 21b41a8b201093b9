/** `logged_exercises` indexes the exercises of done workouts. Only the triggers write to it. */
export const WORKOUT_TABLES = [
  `CREATE INDEX workouts_by_state
   ON records (type, json_extract(data, '$.state'), date, json_extract(data, '$.startedAt'))
   WHERE type = 'workout'`,
  `CREATE TABLE logged_exercises (
     workout_id TEXT NOT NULL,
     exercise_id TEXT,
     date TEXT NOT NULL,
     started_at TEXT,
     data TEXT NOT NULL -- JSON
   )`,
  'CREATE INDEX logged_exercises_by_exercise ON logged_exercises (exercise_id, date, started_at)',
  'CREATE INDEX logged_exercises_by_workout ON logged_exercises (workout_id)',
  // A record's data changes only by INSERT OR REPLACE, which runs no delete trigger.
  `CREATE TRIGGER replace_logged_exercises AFTER INSERT ON records WHEN new.type = 'workout'
   BEGIN
     DELETE FROM logged_exercises WHERE workout_id = new.id;
     INSERT INTO logged_exercises
     SELECT new.id, value ->> 'exerciseId', new.date, new.data ->> 'startedAt', value
     FROM json_each(new.data, '$.exercises') WHERE new.data ->> 'state' = 'done';
   END`,
  `CREATE TRIGGER delete_logged_exercises AFTER DELETE ON records WHEN old.type = 'workout'
   BEGIN
     DELETE FROM logged_exercises WHERE workout_id = old.id;
   END`,
];
