import pg from 'pg';

/** Opens a single connection. Its error names the address and never the password. */
export async function connectClient(databaseUrl: string): Promise<pg.Client> {
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: 5000,
  });
  try {
    await client.connect();
    return client;
  } catch (error) {
    const reason =
      error instanceof Error && error.message
        ? error.message
        : 'connection refused';
    throw new Error(
      `Cannot connect to PostgreSQL at ${client.host}:${client.port} (${reason}). Start it, or set DATABASE_URL.`,
      { cause: error },
    );
  }
}
