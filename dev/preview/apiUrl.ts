const response = await fetch('/config.json');
const { apiPort } = await response.json();

export const apiUrl = `http://${location.hostname}:${apiPort}`;
