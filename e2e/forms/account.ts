export const savesNothing = ['SignInForm', 'ChangePasswordSheet'];
