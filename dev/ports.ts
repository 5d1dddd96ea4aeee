export const DEV_PORTS = { api: 4000, desk: 4010, console: 5173, app: 8081 };

export const DEV_ORIGINS = {
  api: `http://localhost:${DEV_PORTS.api}`,
  desk: `http://localhost:${DEV_PORTS.desk}`,
  console: `http://localhost:${DEV_PORTS.console}`,
  app: `http://localhost:${DEV_PORTS.app}`,
};
