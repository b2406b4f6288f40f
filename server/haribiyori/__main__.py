"""Operator commands: `python -m haribiyori --help`.

Alembic and the routes are imported by the one command that needs each, so the others start sooner.
"""

import json
from pathlib import Path

import typer

import haribiyori.models  # noqa: F401
from haribiyori.articles.commands import commands as article_commands
from haribiyori.clinics.commands import commands as clinic_commands
from haribiyori.logs import configure_logging
from haribiyori.startup import exit_on_operator_error

cli = typer.Typer(
    add_completion=False,
    no_args_is_help=True,
    pretty_exceptions_enable=False,
    rich_markup_mode=None,
)
cli.add_typer(clinic_commands)
cli.add_typer(article_commands)


@cli.command("migrate")
def migrate_database() -> None:
    """Upgrade the database to the latest revision."""
    from alembic import command
    from alembic.config import Config

    config = Config()
    config.set_main_option("script_location", "haribiyori:migrations")
    command.upgrade(config, "head")


@cli.command()
def export_openapi(output_file: Path) -> None:
    """Write the OpenAPI document to OUTPUT_FILE."""
    from haribiyori.main import create_api

    document = json.dumps(create_api().openapi(), indent=2, ensure_ascii=False)
    output_file.write_text(document + "\n", encoding="utf-8")


if __name__ == "__main__":
    configure_logging("warning")
    with exit_on_operator_error():
        cli()
