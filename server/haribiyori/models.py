"""Imports every model module, so that `metadata` holds all tables."""

import haribiyori.accounts.models
import haribiyori.bookings.models
import haribiyori.clinics.models
import haribiyori.coupons.models
import haribiyori.events.models
import haribiyori.mail.models
import haribiyori.media.models
import haribiyori.questionnaires.models
import haribiyori.slots.models  # noqa: F401
from haribiyori.database import Base

metadata = Base.metadata
