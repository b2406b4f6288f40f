from uuid import UUID

from sqlalchemy import ColumnElement, exists

from haribiyori.links.models import Link
from haribiyori.records.models import TreatmentRecord


def match_visible_record(user_id: UUID) -> ColumnElement[bool]:
    """Match the records that the patient may read: shared, and from a chart that links them.

    Comparing the chart keeps records that were written during a mistaken link hidden, also
    when the same clinic later links that account to its own chart.
    """
    has_link = exists().where(
        Link.user_id == user_id,
        Link.clinic_id == TreatmentRecord.clinic_id,
        Link.external_id == TreatmentRecord.link_external_id,
    )
    return (TreatmentRecord.user_id == user_id) & TreatmentRecord.shared_at.is_not(None) & has_link
