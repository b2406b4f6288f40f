from haribiyori.jobs import run_transaction
from haribiyori.slots import publishing


def delete_past_slots() -> None:
    run_transaction(publishing.delete_past_slots)
