import type {Role} from '@kilau/domain';

export interface Tokens {
  accessToken: string;
  refreshToken: string;
}

export interface User {
  id: string;
  email: string;
  displayName: string;
}

export interface CurrentMember {
  id: string;
  businessId: string;
  role: Role;
  /** `null` for an owner. */
  branchId: string | null;
  displayName: string;
}

/** Who is signed in, as `GET /me` last described them. */
export interface Identity {
  user: User;
  member: CurrentMember | null;
  isDeactivated: boolean;
}

export interface Session extends Identity {
  tokens: Tokens;
}

/** Changes whenever the member's permissions do. */
export function getMemberKey({id, role, branchId}: CurrentMember): string {
  return `${id}/${role}/${branchId}`;
}
