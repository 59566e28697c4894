export const claimData = async () => true;
export const takeDataOver = claimData;
