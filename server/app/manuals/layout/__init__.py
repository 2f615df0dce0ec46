"""Turns the positioned text of pages into reading order and Markdown."""
