"""Operator commands: `python -m haribiyori --help`."""

import json
import sys
from pathlib import Path

import typer
from alembic import command
from alembic.config import Config

from haribiyori.articles.commands import commands as article_commands
from haribiyori.clinics.commands import commands as clinic_commands
from haribiyori.errors import ApiError
from haribiyori.main import create_api

cli = typer.Typer(add_completion=False, no_args_is_help=True, pretty_exceptions_enable=False)
cli.add_typer(clinic_commands)
cli.add_typer(article_commands)


@cli.command("migrate")
def migrate_database() -> None:
    """Upgrade the database to the latest revision."""
    config = Config()
    config.set_main_option("script_location", "haribiyori:migrations")
    command.upgrade(config, "head")


@cli.command()
def export_openapi(output_file: Path) -> None:
    """Write the OpenAPI document to OUTPUT_FILE."""
    document = json.dumps(create_api().openapi(), indent=2, ensure_ascii=False)
    output_file.write_text(document + "\n", encoding="utf-8")


if __name__ == "__main__":
    try:
        cli()
    except ApiError as error:
        sys.exit(f"Error: {error}")
