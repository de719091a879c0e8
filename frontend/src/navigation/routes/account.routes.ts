import { PlansScreen } from '../../screens/plans/plans.screen';
import { SignInScreen } from '../../screens/sign-in/sign-in.screen';

export const accountRoutes = {
  Plans: PlansScreen,
  SignIn: SignInScreen,
};
