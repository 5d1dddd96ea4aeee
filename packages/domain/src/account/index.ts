export {
  accountSchema,
  codeCheckSchema,
  codeRequestSchema,
  emailSchema,
  signInSchema,
  type Account,
  type SignIn,
} from './account.validation';
export { describeResend, readTypedCode } from './signIn.format';
