"""Finds where each protocol of a manual starts."""
