"""Matches the charts that clinics register with verified accounts."""

import hashlib
from uuid import UUID, uuid4

from sqlalchemy import ColumnElement, delete, func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import selectinload

from haribiyori.accounts.models import User
from haribiyori.clinics.service import lock_clinic
from haribiyori.clock import get_now
from haribiyori.errors import NotFoundError
from haribiyori.events.models import EventType
from haribiyori.events.service import queue_clinic_event
from haribiyori.links.models import Link
from haribiyori.links.queries import find_active_link
from haribiyori.links.schemas import LinkWrite
from haribiyori.realtime.changes import ResourceName, queue_resource_change

LOCK_LINKS = select(Link).options(selectinload(Link.patient)).with_for_update()


def hash_email(email: str) -> str:
    # Not keyed: a new SECRET_KEY must not end any link.
    return hashlib.sha256(email.encode()).hexdigest()


async def lock_email(session: AsyncSession, email: str) -> None:
    """Serialize registration, verification and deletion, so that each sees the others' result."""
    await session.execute(select(func.pg_advisory_xact_lock(func.hashtext(email))))


def match_pending_link(user: User) -> ColumnElement[bool]:
    return (
        Link.user_id.is_(None)
        & (Link.email_hash == hash_email(user.email))
        & (Link.birth_year == user.birth_year)
    )


def notify_app(session: AsyncSession, link: Link) -> None:
    if link.user_id is None:
        return
    # The link decides which records are visible.
    for resource in (ResourceName.LINKS, ResourceName.RECORDS):
        queue_resource_change(session, user_id=link.user_id, resource=resource, resource_id=link.id)


async def activate_link(session: AsyncSession, link: Link, user: User) -> None:
    """Link the chart to `user`. A second chart of one patient at one clinic stays pending."""
    if await find_active_link(session, user_id=user.id, clinic_id=link.clinic_id):
        return
    link.user_id = user.id
    link.linked_at = get_now()
    link.account_email_hashes = [link.email_hash]
    queue_clinic_event(
        session, clinic_id=link.clinic_id, event_type=EventType.LINK_ACTIVATED, resource_id=link.id
    )


async def deactivate_link(session: AsyncSession, link: Link) -> None:
    """End `link`. A second chart of its patient at the clinic becomes active in its place."""
    user = link.patient
    if user is None:
        return
    notify_app(session, link)
    link.user_id = None
    link.linked_at = None
    link.account_email_hashes = []

    # Waiting could deadlock with the patient's verification or deletion, which lock both charts.
    second_link = await session.scalar(
        select(Link)
        .where(Link.clinic_id == link.clinic_id, Link.id != link.id, match_pending_link(user))
        .order_by(Link.external_id)
        .limit(1)
        .with_for_update(skip_locked=True)
    )
    if second_link:
        await activate_link(session, second_link, user)


def is_linked_patient(link: Link, request: LinkWrite) -> bool:
    """Whether `request` describes the account that `link` is active for."""
    return (
        link.patient is not None
        and hash_email(request.email) in link.account_email_hashes
        and request.birth_year in (link.birth_year, link.patient.birth_year)
    )


async def find_matching_user(session: AsyncSession, request: LinkWrite) -> User | None:
    statement = select(User).where(
        User.email == request.email,
        User.birth_year == request.birth_year,
        User.is_verified,
        User.is_active,
    )
    return (await session.scalars(statement)).one_or_none()


async def put_link(
    session: AsyncSession, *, clinic_id: UUID, external_id: str, request: LinkWrite
) -> Link:
    await lock_clinic(session, clinic_id)
    await lock_email(session, request.email)
    link = await session.scalar(LOCK_LINKS.filter_by(clinic_id=clinic_id, external_id=external_id))
    if link is None:
        link = Link(id=uuid4(), clinic_id=clinic_id, external_id=external_id)
        session.add(link)
    elif not is_linked_patient(link, request):
        await deactivate_link(session, link)

    link.email_hash = hash_email(request.email)
    link.birth_year = request.birth_year
    link.progress_interval_days = request.progress_interval_days
    if request.progress_enabled != link.progress_enabled:
        link.progress_enabled_at = get_now() if request.progress_enabled else None

    if link.user_id is None and (user := await find_matching_user(session, request)):
        await activate_link(session, link, user)
    notify_app(session, link)
    await session.refresh(link, ["patient"])
    return link


async def delete_link(session: AsyncSession, *, clinic_id: UUID, external_id: str) -> None:
    await lock_clinic(session, clinic_id)
    link = await session.scalar(LOCK_LINKS.filter_by(clinic_id=clinic_id, external_id=external_id))
    if link is None:
        raise NotFoundError("Link", external_id)
    await deactivate_link(session, link)
    await session.delete(link)


async def activate_links(session: AsyncSession, *, user: User) -> None:
    """Update the links of `user` after an e-mail was verified or the birth year changed."""
    if not user.is_verified:
        return
    await lock_email(session, user.email)
    links = await session.scalars(
        select(Link)
        .where((Link.user_id == user.id) | match_pending_link(user))
        .order_by(Link.external_id)
        .with_for_update()
    )
    email_hash = hash_email(user.email)
    for link in links:
        if link.user_id is None:
            await activate_link(session, link, user)
            notify_app(session, link)
        elif email_hash not in link.account_email_hashes:
            link.account_email_hashes = [*link.account_email_hashes, email_hash]


async def delete_user_links(session: AsyncSession, *, user: User) -> None:
    # An unverified account has no links, and the charts with its e-mail may be someone else's.
    if not user.is_verified:
        return
    await lock_email(session, user.email)
    await session.execute(delete(Link).where((Link.user_id == user.id) | match_pending_link(user)))
