from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from haribiyori.accounts.models import User
from haribiyori.errors import UnauthorizedError

LOCK_USER = (
    select(User)
    .where(User.id == bindparam("user_id"))
    .with_for_update(key_share=True)
    .execution_options(populate_existing=True)
)


async def lock_user(session: AsyncSession, user_id: UUID) -> User:
    """Serialize writes for one patient. The lock order is user, booking, slots."""
    return (await session.scalars(LOCK_USER, {"user_id": user_id})).one()


async def lock_active_user(session: AsyncSession, user_id: UUID) -> User:
    """Lock the user, and refuse an account that was deleted after authentication."""
    user = await lock_user(session, user_id)
    if not user.is_active:
        raise UnauthorizedError(f"User {user_id} is deleted")
    return user
