const serverPort = Number(process.env.E2E_PORT ?? 3100);

export const SERVER_URL = `http://localhost:${serverPort}`;
export const PREVIEW_URL = `http://localhost:${serverPort + 1}`;
export const DATABASE_NAME = `sorrel_e2e_${serverPort}`;
export const PORT_VARIABLES = {
  PORT: String(serverPort),
  PREVIEW_PORT: String(serverPort + 1),
};
export const TIME_ZONE = 'Europe/Berlin';
