"""Reads positioned text, drawings, links and images from a PDF file with PDFium."""
