from functools import partial
from typing import Annotated
from uuid import UUID

import typer
from pydantic import TypeAdapter, ValidationError

from haribiyori.clinics import administration
from haribiyori.jobs import run_transaction
from haribiyori.schemas import Label

commands = typer.Typer()

ClinicIdOption = Annotated[UUID, typer.Option(help="The clinicId that create-clinic printed.")]


def parse_clinic_name(value: str) -> str:
    try:
        return TypeAdapter(Label).validate_python(value)
    except ValidationError as error:
        raise typer.BadParameter("must be one line of 1 to 100 characters") from error


@commands.command()
def create_clinic(name: Annotated[str, typer.Option(callback=parse_clinic_name)]) -> None:
    """Create a clinic and print its id and API key. The key is not shown again."""
    credentials = run_transaction(partial(administration.create_clinic, name=name))
    typer.echo(credentials.model_dump_json(by_alias=True))


@commands.command()
def rotate_key(clinic_id: ClinicIdOption) -> None:
    """Replace a clinic's API key and print the new one."""
    credentials = run_transaction(partial(administration.rotate_api_key, clinic_id=clinic_id))
    typer.echo(credentials.model_dump_json(by_alias=True))


@commands.command()
def unlist_clinic(clinic_id: ClinicIdOption) -> None:
    """Hide a clinic from search and refuse new bookings. Existing bookings stay."""
    run_transaction(partial(administration.set_unlisted, clinic_id=clinic_id, is_unlisted=True))


@commands.command()
def relist_clinic(clinic_id: ClinicIdOption) -> None:
    """Undo unlist-clinic."""
    run_transaction(partial(administration.set_unlisted, clinic_id=clinic_id, is_unlisted=False))
