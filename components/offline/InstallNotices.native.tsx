export const InstallNotices = () => null;
