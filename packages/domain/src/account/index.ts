export {
  accountIdsSchema,
  accountSchema,
  codeCheckSchema,
  codeRequestSchema,
  emailSchema,
  revocationSchema,
  signInLinkSchema,
  signInSchema,
  type Account,
  type SignIn,
} from './account.validation';
export {
  describeResend,
  linkKeyIn,
  readSignInLink,
  readTypedCode,
  signInLinkParameters,
  type SignInLink,
} from './signIn.format';
