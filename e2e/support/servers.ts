export const SERVER_PORTS = {
  /** The test login, a fake plant model, and the Ring and push mocks. */
  fakeModel: 3101,
  /** The production sign-in with a local SMTP server, and no Ring settings. */
  emailSignIn: 3102,
  /** The test login and the bundled plant model. */
  realModel: 3103,
};

export function getServerUrl(name: keyof typeof SERVER_PORTS) {
  return `http://127.0.0.1:${SERVER_PORTS[name]}`;
}
