from collections.abc import Iterable
from functools import partial
from pathlib import Path
from typing import Annotated

import typer

from haribiyori.accounts.models import Locale
from haribiyori.articles.errors import ArticleFileError
from haribiyori.articles.files import ArticleFile, read_article_file
from haribiyori.articles.front_matter import normalize_keyword
from haribiyori.articles.models import Article
from haribiyori.articles.publishing import publish_articles, withdraw_articles
from haribiyori.articles.schemas import ArticleReference
from haribiyori.jobs import run_transaction

commands = typer.Typer()


def read_article_files(paths: Iterable[Path]) -> list[ArticleFile]:
    """Exit with status 1 at the first faulty file."""
    files: dict[tuple[str, Locale], ArticleFile] = {}
    for path in paths:
        try:
            file = read_article_file(path)
            slug, language = file.front_matter.slug, file.front_matter.language
            if (slug, language) in files:
                raise ArticleFileError("slug", f"an earlier file also has {slug!r} in {language}")
        except (ArticleFileError, OSError) as error:
            typer.echo(f"Error: {path}: {error}\nNothing was published.", err=True)
            raise typer.Exit(1) from error
        files[slug, language] = file
    return list(files.values())


def print_references(articles: Iterable[Article]) -> None:
    for article in articles:
        typer.echo(ArticleReference.model_validate(article).model_dump_json())


@commands.command()
def publish_article(
    paths: Annotated[list[Path], typer.Argument(metavar="FILE...", exists=True, dir_okay=False)],
) -> None:
    """Publish Markdown files, all or none. A known slug and language updates that article."""
    files = read_article_files(paths)
    print_references(run_transaction(partial(publish_articles, files=files)))


@commands.command()
def withdraw_article(
    slug: str,
    language: Annotated[
        Locale | None, typer.Option(case_sensitive=False, help="Withdraw only this language.")
    ] = None,
) -> None:
    """Remove the article SLUG and its images."""
    operation = partial(withdraw_articles, slug=normalize_keyword(slug), language=language)
    print_references(run_transaction(operation))
