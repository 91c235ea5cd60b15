import { zodResolver } from "@hookform/resolvers/zod";
import { changesBetween } from "@rtgo/client";
import {
  DISPLAY_NAME_LENGTH,
  placeSchema,
  typedLine,
  type User,
  usernameSchema,
} from "@rtgo/shared";
import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { useForm } from "react-hook-form";
import { z } from "zod";
import { useAccount, useMe } from "../../client-context";

const formSchema = z
  .object({
    username: usernameSchema,
    displayName: typedLine(0, DISPLAY_NAME_LENGTH),
    avatarUrl: z.string().nullable(),
    discoverable: z.boolean(),
    home: placeSchema.nullable(),
  })
  .refine(({ discoverable, home }) => !discoverable || home !== null, { path: ["home"] });

export type ProfileValues = z.infer<typeof formSchema>;

const toValues = ({ homeLat: lat, homeLng: lng, ...user }: User): ProfileValues => ({
  username: user.username ?? "",
  displayName: user.displayName === user.username ? "" : user.displayName,
  avatarUrl: user.avatarUrl,
  discoverable: user.discoverable,
  home:
    lat === null || lng === null
      ? null
      : { lat, lng, label: user.homePlaceLabel ?? `${lat}, ${lng}` },
});

export function useProfileForm() {
  const { api, user, queries } = useAccount();
  const me = useMe();
  const [initial] = useState(() => toValues(me));
  const form = useForm({ resolver: zodResolver(formSchema), defaultValues: initial });
  const save = useMutation({
    mutationFn(values: ProfileValues) {
      const { home, ...body } = changesBetween(initial, values);
      if (body.displayName === "") body.displayName = body.username ?? me.username ?? undefined;
      const homeArea = home !== undefined && {
        homeLat: home?.lat ?? null,
        homeLng: home?.lng ?? null,
        homePlaceLabel: home?.label ?? null,
      };
      return api.updateMe({ body: { ...body, ...homeArea } });
    },
    onSuccess(saved) {
      user.setState(saved);
      void queries.invalidate("searchUsers");
    },
  });
  return { form, save };
}

export type ProfileFormState = ReturnType<typeof useProfileForm>;
