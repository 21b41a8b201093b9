import { Injectable } from '@nestjs/common';
import { Database } from '../database/database.ts';

export type PasskeyCredential = {
  credentialId: string;
  publicKey: Uint8Array<ArrayBuffer>;
  signatureCount: number;
  aaguid: string;
};

export type StoredPasskey = PasskeyCredential & {
  id: string;
  userId: string;
  createdAt: string;
  lastUsedAt: string | null;
};

@Injectable()
export class PasskeysRepository {
  constructor(private readonly database: Database) {}

  /** Returns `undefined` when the credential is already registered. */
  insertPasskey(
    userId: string,
    { credentialId, publicKey, signatureCount, aaguid }: PasskeyCredential,
    now: Date,
  ): Promise<StoredPasskey | undefined> {
    return this.database.queryOptional(
      `INSERT INTO passkeys (user_id, credential_id, public_key, signature_count, aaguid, created_at)
       VALUES ($1, $2, $3, $4, $5, $6)
       ON CONFLICT (credential_id) DO NOTHING
       RETURNING *`,
      [userId, credentialId, publicKey, signatureCount, aaguid, now],
    );
  }

  listPasskeys(userId: string): Promise<StoredPasskey[]> {
    return this.database.query(
      'SELECT * FROM passkeys WHERE user_id = $1 ORDER BY created_at, id',
      [userId],
    );
  }

  findPasskey(
    credentialId: string,
  ): Promise<(StoredPasskey & { email: string }) | undefined> {
    return this.database.queryOptional(
      `SELECT passkeys.*, users.email
       FROM passkeys JOIN users ON users.id = passkeys.user_id
       WHERE credential_id = $1 AND users.deleted_requested_at IS NULL`,
      [credentialId],
    );
  }

  async recordUse(
    passkeyId: string,
    signatureCount: number,
    now: Date,
  ): Promise<void> {
    await this.database.query(
      'UPDATE passkeys SET signature_count = $2, last_used_at = $3 WHERE id = $1',
      [passkeyId, signatureCount, now],
    );
  }

  async deletePasskey(userId: string, passkeyId: string): Promise<void> {
    await this.database.query(
      'DELETE FROM passkeys WHERE user_id = $1 AND id = $2',
      [userId, passkeyId],
    );
  }
}
