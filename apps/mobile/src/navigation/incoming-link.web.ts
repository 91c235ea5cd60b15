export const incomingLink = () => location.href;

export const forgetIncomingLink = () => history.replaceState(null, "", "/");
