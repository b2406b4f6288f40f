"""Imports every model module, so that `metadata` holds all tables."""

import haribiyori.accounts.models
import haribiyori.articles.models
import haribiyori.bookings.models
import haribiyori.chat.models
import haribiyori.clinics.models
import haribiyori.coupons.models
import haribiyori.events.models
import haribiyori.favorites.models
import haribiyori.links.models
import haribiyori.mail.models
import haribiyori.media.models
import haribiyori.progress.models
import haribiyori.questionnaires.models
import haribiyori.records.models
import haribiyori.slots.models
import haribiyori.waitlist.models  # noqa: F401
from haribiyori.database import Base

metadata = Base.metadata
