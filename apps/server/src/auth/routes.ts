import { DONE, endpoints } from "@city-events/core";
import { route } from "../http/route";
import { mailSignIn, signInWithApple, signInWithCode, signInWithLink, signOut } from "./service";

const { auth } = endpoints;

export const authRoutes = [
  route(auth.requestLink, ({ ctx, body, address }) =>
    mailSignIn(ctx, body.email, address()).then(() => DONE),
  ),
  route(auth.signIn, ({ ctx, body, address }) =>
    "token" in body
      ? signInWithLink(ctx, body.token, address())
      : signInWithCode(ctx, body, address()),
  ),
  route(auth.signInWithApple, ({ ctx, body, address }) => signInWithApple(ctx, body, address())),
  route(auth.signOut, ({ ctx, viewer }) => signOut(ctx, viewer).then(() => DONE)),
];
