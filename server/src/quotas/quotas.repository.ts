import { Injectable } from '@nestjs/common';
import type { LocalDate, QuotaKind } from '@sorrel/domain';
import { Database } from '../database/database.ts';

type Reservation = {
  userId: string;
  kind: QuotaKind;
  periodEndDate: LocalDate;
  periodEndsAt: Date;
  expiresAt: Date;
};

@Injectable()
export class QuotasRepository {
  constructor(private readonly database: Database) {}

  /**
   * A use counts until its period has ended both in the time zone of that use and
   * in the current one, so changing zones never starts a period early or twice.
   */
  countUses(
    userId: string,
    today: LocalDate,
    now: Date,
  ): Promise<Record<QuotaKind, number>> {
    return this.database.queryOne(
      `SELECT count(*) FILTER (WHERE kind = 'photoScans') AS photo_scans,
              count(*) FILTER (WHERE kind = 'coachSessions') AS coach_sessions
       FROM quota_reservations
       WHERE user_id = $1
         AND (period_end_date >= $2 OR period_ends_at > $3)
         AND (expires_at IS NULL OR expires_at > $3)`,
      [userId, today, now],
    );
  }

  async insertReservation({
    userId,
    kind,
    periodEndDate,
    periodEndsAt,
    expiresAt,
  }: Reservation): Promise<string> {
    const { id } = await this.database.queryOne<{ id: string }>(
      `INSERT INTO quota_reservations (user_id, kind, period_end_date, period_ends_at, expires_at)
       VALUES ($1, $2, $3, $4, $5) RETURNING id`,
      [userId, kind, periodEndDate, periodEndsAt, expiresAt],
    );
    return id;
  }

  async updateExpiry(
    reservationId: string,
    now: Date,
    expiresAt: Date,
  ): Promise<void> {
    await this.database.query(
      'UPDATE quota_reservations SET expires_at = $3 WHERE id = $1 AND expires_at > $2',
      [reservationId, now, expiresAt],
    );
  }

  async commitReservation(reservationId: string, now: Date): Promise<boolean> {
    const rows = await this.database.query(
      `UPDATE quota_reservations SET expires_at = NULL
       WHERE id = $1 AND (expires_at IS NULL OR expires_at > $2) RETURNING id`,
      [reservationId, now],
    );
    return rows.length > 0;
  }

  async deleteUncommittedReservation(reservationId: string): Promise<void> {
    await this.database.query(
      'DELETE FROM quota_reservations WHERE id = $1 AND expires_at IS NOT NULL',
      [reservationId],
    );
  }

  async deletePeriodsEndedBefore(cutoff: Date): Promise<void> {
    await this.database.query(
      'DELETE FROM quota_reservations WHERE period_ends_at < $1',
      [cutoff],
    );
  }
}
