async def require_entitlement() -> None:
    """Refuse a caller whose trial and subscription have both expired."""
