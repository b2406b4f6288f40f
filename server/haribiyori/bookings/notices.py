"""Tells the patient and the clinic that a booking changed."""

from sqlalchemy.ext.asyncio import AsyncSession

from haribiyori.bookings.models import Booking
from haribiyori.events.models import EventType
from haribiyori.events.service import queue_clinic_event
from haribiyori.mail.formatting import format_date_time
from haribiyori.mail.service import MailTemplate, queue_notice
from haribiyori.realtime.changes import ResourceName, queue_resource_change


def notify_clinic(session: AsyncSession, booking: Booking, event_type: EventType) -> None:
    queue_clinic_event(
        session, clinic_id=booking.clinic_id, event_type=event_type, resource_id=booking.id
    )


def notify_app(session: AsyncSession, booking: Booking) -> None:
    queue_resource_change(
        session, user_id=booking.user_id, resource=ResourceName.BOOKINGS, resource_id=booking.id
    )


def mail_patient(session: AsyncSession, booking: Booking, template: MailTemplate) -> None:
    # The menu name and the note can reveal a condition, so no mail includes them.
    start = format_date_time(booking.start, booking.clinic.time_zone, booking.patient.locale)
    values = {"clinic_name": booking.clinic.name, "start": start}
    queue_notice(session, user=booking.patient, template=template, values=values)
