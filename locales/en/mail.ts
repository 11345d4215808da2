export const mail = {
  sender: 'Weight Loss Coaching',
  confirm: {
    subject: 'Confirm your e-mail address',
    body: 'Welcome to Weight Loss Coaching.\n\nTo confirm your address, open this link on the device where you signed up:\n\n{{link}}\n\nIt works once, for 10 minutes.',
  },
  signIn: {
    subject: 'Your sign-in link',
    body: 'Open this link to sign in to Weight Loss Coaching:\n\n{{link}}\n\nIt works once, for 10 minutes. If you did not ask for it, you can ignore this message.',
  },
  reset: {
    subject: 'Choose a new password',
    body: 'Open this link to sign in to Weight Loss Coaching and choose a new password:\n\n{{link}}\n\nIt works once, for 10 minutes. If you did not ask for it, you can ignore this message.',
  },
  invite: {
    subject: 'You are invited to Weight Loss Coaching',
    body: 'You have been invited to join the team at Weight Loss Coaching. Open this link to set up your account:\n\n{{link}}\n\nIt works once, for 7 days.',
  },
};
