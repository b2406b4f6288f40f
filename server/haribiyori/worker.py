"""The Celery app. Every task polls PostgreSQL, so a message lost in Redis loses no work."""

from celery import Celery, signals

import haribiyori.models  # noqa: F401
from haribiyori.accounts.tasks import delete_expired_credentials
from haribiyori.bookings.tasks import expire_requests
from haribiyori.chat.tasks import mail_unread_replies
from haribiyori.deletion.tasks import purge_deleted_accounts
from haribiyori.logs import configure_logging
from haribiyori.mail.tasks import deliver_mail
from haribiyori.media.tasks import delete_unattached_media
from haribiyori.settings import get_settings
from haribiyori.slots.tasks import delete_past_slots
from haribiyori.startup import check_database_connection, check_media_store, exit_on_operator_error
from haribiyori.waitlist.tasks import delete_past_waitlist_entries, notify_waiting_patients

BROKER_TIMEOUT_SECONDS = 5
TASK_INTERVAL_SECONDS = {
    deliver_mail: 2,
    expire_requests: 30,
    delete_expired_credentials: 3600,
    delete_past_slots: 3600,
    purge_deleted_accounts: 3600,
    notify_waiting_patients: 5,
    delete_past_waitlist_entries: 3600,
    delete_unattached_media: 3600,
    mail_unread_replies: 60,
}

with exit_on_operator_error():
    settings = get_settings()

app = Celery("haribiyori", broker=str(settings.redis_url))
app.conf.update(
    broker_transport_options={
        "global_keyprefix": f"{settings.redis_prefix}:celery:",
        "socket_timeout": BROKER_TIMEOUT_SECONDS,
        "socket_connect_timeout": BROKER_TIMEOUT_SECONDS,
    },
    broker_connection_retry_on_startup=True,
    broker_connection_max_retries=None,
    task_ignore_result=True,
    task_publish_retry=False,
)

for function, interval in TASK_INTERVAL_SECONDS.items():
    signature = app.task(function).s()
    # `expires` discards the runs that accumulate while no worker is up.
    app.add_periodic_task(interval, signature, name=function.__name__, expires=interval * 5)


@signals.setup_logging.connect
def replace_celery_logging(**signal_arguments: object) -> None:
    configure_logging(settings.log_level)


@signals.worker_init.connect
def check_worker_dependencies(**signal_arguments: object) -> None:
    with exit_on_operator_error():
        check_database_connection()
        check_media_store()
