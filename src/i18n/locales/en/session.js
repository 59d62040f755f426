export default {
  descriptor: 'Blackcurrant harvest',
  tagline: 'Every bin, from field to press.',
  sign_in: 'Sign in',
  introduction: 'Use the details your processor gave you.',
  username: 'Username',
  username_required: 'Enter your username',
  password_required: 'Enter your password',
  forgotten_password: 'Forgotten your password? Ask your processor.',
  language: 'Language',
  refusal: {
    wrong_credentials: 'Wrong username or password',
    account_disabled: 'This account is disabled. Ask your processor.',
    too_many_attempts: 'Too many attempts. Wait a few minutes, then try again.',
    unreachable:
      'The processor could not be reached. Check your signal and try again.',
  },
  offline: {
    title: 'Connection needed for first sign-in',
    message:
      'Find mobile signal or Wi-Fi and sign in once. After that, Cassis works offline.',
    still_offline: 'Still no connection',
  },
  expired: {
    title: 'Session expired',
    message: 'Enter your password to sync, {{name}}.',
    pending_one: 'Your {{count, number}} pending change is safe.',
    pending_other: 'Your {{count, number}} pending changes are safe.',
    wrong_password:
      'Wrong password. If it was reset, ask your processor for the new one.',
    sign_in: 'Sign in and sync',
    keep_working: 'Keep working offline',
  },
  sign_out: {
    action: 'Sign out',
    cancel: 'Stay signed in',
    title: 'Sign out?',
    message:
      'Your farm’s data is removed from this phone. Signing in again needs a connection.',
    unsent_one: '{{count, number}} change has not been sent yet',
    unsent_other: '{{count, number}} changes have not been sent yet',
    unsent_message:
      'Signing out erases unsent work from this phone, so sync first. Signing in again needs a connection.',
    erase_title_one: 'Erase {{count, number}} unsent change?',
    erase_title_other: 'Erase {{count, number}} unsent changes?',
    erase_message:
      'The processor will never receive this work. This cannot be undone.',
    erase_confirm: 'Erase and sign out',
  },
  storage: {
    title: 'Your saved work could not be opened',
    message:
      'Nothing has been erased. Unlock or restart the phone, check that it has free space, then try again.',
    disk_full:
      'This phone’s storage is full. Nothing has been erased. Free some space, then try again.',
    reset: 'Reset Cassis on this phone',
    reset_title: 'Erase everything saved in Cassis?',
    reset_message:
      'Work that was not sent is lost for good. Synced bins and batches come back when you sign in, which needs a connection.',
    reset_confirm: 'Erase and start again',
  },
  crash: {
    title: 'Something went wrong',
    restart: 'Restart Cassis',
  },
};
