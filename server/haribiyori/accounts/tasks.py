from haribiyori.accounts import service
from haribiyori.jobs import run_transaction


def delete_expired_credentials() -> None:
    run_transaction(service.delete_expired_credentials)
