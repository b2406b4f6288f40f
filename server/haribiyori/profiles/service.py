"""Changes to the profile and the password of a signed-in patient."""

from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from haribiyori.accounts.authentication import lock_user_by_password
from haribiyori.accounts.locking import lock_active_user
from haribiyori.accounts.manager import UserManager
from haribiyori.accounts.models import SignIn, User
from haribiyori.accounts.service import replace_password
from haribiyori.links.service import activate_links
from haribiyori.profiles.errors import BirthYearLockedError, WrongPasswordError
from haribiyori.profiles.schemas import PasswordChangeRequest, UserUpdate


async def update_user(session: AsyncSession, *, user_id: UUID, changes: UserUpdate) -> User:
    user = await lock_active_user(session, user_id)
    user.display_name = changes.display_name or user.display_name
    user.sex = changes.sex or user.sex
    user.locale = changes.locale or user.locale
    if changes.birth_year is not None and changes.birth_year != user.birth_year:
        await change_birth_year(session, user=user, birth_year=changes.birth_year)
    return user


async def change_birth_year(session: AsyncSession, *, user: User, birth_year: int) -> None:
    if not user.can_change_birth_year:
        raise BirthYearLockedError
    user.birth_year = birth_year
    user.can_change_birth_year = False
    await activate_links(session, user=user)


async def change_password(
    session: AsyncSession, *, sign_in: SignIn, request: PasswordChangeRequest
) -> None:
    user = await lock_user_by_password(
        session, email=sign_in.user.email, password=request.current_password
    )
    if user is None:
        raise WrongPasswordError("currentPassword")
    hashed_password = await UserManager(session).hash_password(request.new_password)
    await replace_password(
        session, user=user, hashed_password=hashed_password, kept_sign_in_id=sign_in.id
    )
