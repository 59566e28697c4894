export const claimData = async () => true;
export const takeDataOver = async () => true;
