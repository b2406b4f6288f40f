from fastapi import APIRouter

from haribiyori.accounts.dependencies import CurrentUser
from haribiyori.deletion import service
from haribiyori.dependencies import Session

router = APIRouter()


@router.delete("/me", status_code=204)
async def delete_account(session: Session, user: CurrentUser) -> None:
    """Revokes all tokens and cancels upcoming bookings. The data is purged after 7 days."""
    await service.delete_account(session, user_id=user.id)
